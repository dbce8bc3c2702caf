import type { IdentityRefusalCode } from '@phusa/core';

export const en: Record<IdentityRefusalCode, string> = {
  InvalidPhone: 'Enter a Vietnamese mobile number, such as 0912 345 678.',
  WrongCode: 'Wrong code. Attempts left: {{attemptsLeft}}.',
  CodeExpired: 'This code has expired or was already used. Ask for a new one.',
  OtpLocked: 'Too many wrong codes. Requests are locked for 15 minutes, until {{retryAt, time}}.',
  SmsUnavailable: 'We could not send the text message. Try again in a moment.',
  InvalidPhoto: 'We could not read this photo. Take it again.',
  ApplicationIncomplete: 'Finish the earlier steps first.',
  ApplicationSubmitted: 'Your application has been submitted and can no longer be changed.',
  IdNumberInUse: 'This ID number already belongs to another Phusa account.',
  HolderNameMismatch: 'The bank account must be in your own name, as on your ID card.',
  BankAlreadyLinked: 'This bank account is already linked.',
  TooManyBankLinks: 'You can link up to {{limit}} bank accounts. Remove one first.',
  HasPositions: 'Close your positions first.',
  HasOpenOrders: 'Cancel your open orders first.',
  HasBalance: 'Bring your balance to zero first.',
  HasPendingWithdrawal: 'Wait until your withdrawal has been paid.',
};

export const vi: typeof en = {
  InvalidPhone: 'Hãy nhập số di động Việt Nam, ví dụ 0912 345 678.',
  WrongCode: 'Mã không đúng. Bạn còn {{attemptsLeft}} lần thử.',
  CodeExpired: 'Mã đã hết hạn hoặc đã được dùng. Hãy yêu cầu mã mới.',
  OtpLocked: 'Bạn nhập sai quá nhiều lần. Yêu cầu bị khóa 15 phút, đến {{retryAt, time}}.',
  SmsUnavailable: 'Chưa gửi được tin nhắn. Hãy thử lại sau ít phút.',
  InvalidPhoto: 'Không đọc được ảnh này. Hãy chụp lại.',
  ApplicationIncomplete: 'Hãy hoàn tất các bước trước.',
  ApplicationSubmitted: 'Hồ sơ đã được gửi nên không thể thay đổi.',
  IdNumberInUse: 'Số căn cước này đã được dùng cho một tài khoản Phusa khác.',
  HolderNameMismatch: 'Tài khoản ngân hàng phải đứng tên bạn, đúng như trên căn cước.',
  BankAlreadyLinked: 'Tài khoản ngân hàng này đã được liên kết.',
  TooManyBankLinks: 'Bạn được liên kết tối đa {{limit}} tài khoản ngân hàng. Hãy gỡ bớt trước.',
  HasPositions: 'Hãy đóng hết vị thế trước.',
  HasOpenOrders: 'Hãy hủy hết lệnh chờ trước.',
  HasBalance: 'Hãy đưa số dư về 0 trước.',
  HasPendingWithdrawal: 'Hãy chờ lệnh rút tiền được chi trả xong.',
};
