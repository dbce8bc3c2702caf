import type { TransferRefusalCode } from '@phusa/core';

export const en: Record<TransferRefusalCode, string> = {
  ExceedsFreeMargin: 'Exceeds free margin. You can withdraw up to {{withdrawableVnd, vnd}}.',
  ExceedsBalance:
    'Profit on open positions can be withdrawn once you close them. You can withdraw up to {{withdrawableVnd, vnd}}.',
  DepositsUnavailable: 'Deposits are not available at the moment. Please try again later.',
  BankLinkUnverified:
    'This bank account has not been verified. Wait for our review, or choose another.',
  BankLinkTooNew:
    'For your safety, this new bank account can receive money from {{usableAt, timestamp}}.',
  NotCancellable: 'We have already started to pay this withdrawal, so it cannot be cancelled.',
  StatementTooLarge:
    'This period has more entries than one file can hold. Choose a shorter period.',
};

export const vi: typeof en = {
  ExceedsFreeMargin: 'Vượt quá ký quỹ khả dụng. Bạn có thể rút tối đa {{withdrawableVnd, vnd}}.',
  ExceedsBalance:
    'Lãi của vị thế đang mở chỉ rút được sau khi đóng vị thế. Bạn có thể rút tối đa {{withdrawableVnd, vnd}}.',
  DepositsUnavailable: 'Hiện chưa thể nộp tiền. Vui lòng thử lại sau.',
  BankLinkUnverified:
    'Tài khoản ngân hàng này chưa được xác minh. Hãy chờ xét duyệt hoặc chọn tài khoản khác.',
  BankLinkTooNew:
    'Để bảo vệ bạn, tài khoản mới liên kết này chỉ nhận tiền từ {{usableAt, timestamp}}.',
  NotCancellable: 'Yêu cầu rút tiền này đã được xử lý nên không thể hủy.',
  StatementTooLarge: 'Kỳ này có nhiều dòng hơn giới hạn của một tệp. Hãy chọn kỳ ngắn hơn.',
};
