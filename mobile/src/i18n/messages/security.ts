export const en = {
  title: 'Security',
  sections: { device: 'This phone', trading: 'Trading', account: 'Your account' },
  biometrics: {
    label: 'Biometric unlock',
    hint: 'Use your face or fingerprint instead of the PIN.',
    notEnrolled: 'Set up a face or fingerprint in your phone’s settings first.',
  },
  confirmOnTrade: {
    label: 'Confirm each order',
    hint: 'Ask for biometrics or the PIN before placing or amending an order.',
    turnOff: 'Turn off confirmation',
  },
  changePin: {
    title: 'Change PIN',
    hint: 'Phusa locks after {{minutes}} minutes in the background.',
    changedTitle: 'PIN changed',
    changedText: 'Use the new PIN the next time you unlock Phusa on this phone.',
  },
  signOutAll: {
    label: 'Sign out of all devices',
    title: 'Sign out of all devices?',
    message:
      'Every device, this one included, loses access at once and needs an SMS code to sign in again. Your orders and positions stay as they are.',
    confirm: 'Sign out everywhere',
  },
  close: {
    title: 'Close account',
    conditionsTitle: 'Before you close',
    conditions: {
      HasPositions: 'No open positions',
      HasOpenOrders: 'No open orders',
      HasBalance: 'Balance is zero',
    },
    deletedTitle: 'What is deleted',
    deleted: {
      client:
        'Your sign-in on every device, email address, watchlist, price alerts and notifications. Your bank accounts are unlinked.',
      applicant:
        'Your sign-in on every device, name, phone number, email address, ID photos and details, bank account, watchlist, price alerts and notifications.',
    },
    keptTitle: 'What we must keep',
    kept: {
      client:
        'Your name, phone number, ID documents, bank account details, and the history of your orders and transfers, for as long as the law requires of a broker.',
      applicant:
        'A record of when you consented, were reviewed and closed the account, without your contact details or documents.',
    },
    action: 'Close my account',
    confirmTitle: 'Close your account?',
    confirmMessage:
      'This cannot be undone, and you will no longer see your statements in the app. To trade again you would have to register anew.',
    confirm: 'Close permanently',
  },
  bankLinks: {
    title: 'Bank accounts',
    add: 'Link a bank account',
    emptyTitle: 'No bank account linked',
    emptyHint: 'You need one to withdraw money.',
    notActive: 'You can add and remove bank accounts once your Phusa account is approved.',
    rules:
      'You can link up to {{limit}} accounts, all in your own name. We verify each one before you can withdraw to it.',
    status: { verified: 'Verified', pending: 'Being verified', rejected: 'Not accepted' },
    removeLabel: 'Remove {{account}}',
    removeTitle: 'Remove this bank account?',
    removeMessage:
      'You will no longer be able to withdraw to {{account}}. A withdrawal that you already requested is still paid there.',
    remove: 'Remove account',
  },
};

export const vi: typeof en = {
  title: 'Bảo mật',
  sections: { device: 'Thiết bị này', trading: 'Giao dịch', account: 'Tài khoản của bạn' },
  biometrics: {
    label: 'Mở khóa sinh trắc học',
    hint: 'Dùng khuôn mặt hoặc vân tay thay cho mã PIN.',
    notEnrolled: 'Hãy cài khuôn mặt hoặc vân tay trong phần cài đặt của máy trước.',
  },
  confirmOnTrade: {
    label: 'Xác thực khi đặt lệnh',
    hint: 'Yêu cầu sinh trắc học hoặc mã PIN trước khi đặt hoặc sửa lệnh.',
    turnOff: 'Tắt xác thực lệnh',
  },
  changePin: {
    title: 'Đổi mã PIN',
    hint: 'Phusa tự khóa sau {{minutes}} phút chạy nền.',
    changedTitle: 'Đã đổi mã PIN',
    changedText: 'Hãy dùng mã PIN mới từ lần mở khóa tới trên máy này.',
  },
  signOutAll: {
    label: 'Đăng xuất mọi thiết bị',
    title: 'Đăng xuất mọi thiết bị?',
    message:
      'Mọi thiết bị, kể cả máy này, mất quyền truy cập ngay và cần mã OTP để đăng nhập lại. Lệnh và vị thế của bạn được giữ nguyên.',
    confirm: 'Đăng xuất tất cả',
  },
  close: {
    title: 'Đóng tài khoản',
    conditionsTitle: 'Điều kiện đóng tài khoản',
    conditions: {
      HasPositions: 'Không còn vị thế mở',
      HasOpenOrders: 'Không còn lệnh chờ',
      HasBalance: 'Số dư bằng 0',
    },
    deletedTitle: 'Dữ liệu sẽ bị xóa',
    deleted: {
      client:
        'Phiên đăng nhập trên mọi thiết bị, email, danh mục theo dõi, cảnh báo giá và thông báo. Các tài khoản ngân hàng được gỡ liên kết.',
      applicant:
        'Phiên đăng nhập trên mọi thiết bị, họ tên, số điện thoại, email, ảnh và thông tin căn cước, tài khoản ngân hàng, danh mục theo dõi, cảnh báo giá và thông báo.',
    },
    keptTitle: 'Dữ liệu phải lưu giữ',
    kept: {
      client:
        'Họ tên, số điện thoại, hồ sơ định danh, thông tin tài khoản ngân hàng cùng lịch sử lệnh và nộp rút tiền, trong thời hạn pháp luật quy định.',
      applicant:
        'Thời điểm bạn đồng ý điều khoản, được xét duyệt và đóng tài khoản, không kèm thông tin liên hệ hay giấy tờ.',
    },
    action: 'Đóng tài khoản của tôi',
    confirmTitle: 'Đóng tài khoản của bạn?',
    confirmMessage:
      'Thao tác này không thể hoàn tác và bạn sẽ không còn xem được sao kê trong ứng dụng. Muốn giao dịch lại, bạn phải đăng ký từ đầu.',
    confirm: 'Đóng vĩnh viễn',
  },
  bankLinks: {
    title: 'Tài khoản ngân hàng',
    add: 'Liên kết ngân hàng',
    emptyTitle: 'Chưa liên kết ngân hàng',
    emptyHint: 'Bạn cần một tài khoản ngân hàng để rút tiền.',
    notActive: 'Bạn có thể thêm và gỡ tài khoản ngân hàng sau khi hồ sơ được duyệt.',
    rules:
      'Bạn được liên kết tối đa {{limit}} tài khoản chính chủ. Phusa xác minh từng tài khoản trước khi bạn rút tiền về đó.',
    status: { verified: 'Đã xác minh', pending: 'Đang xác minh', rejected: 'Bị từ chối' },
    removeLabel: 'Gỡ {{account}}',
    removeTitle: 'Gỡ tài khoản ngân hàng này?',
    removeMessage:
      'Bạn sẽ không thể rút tiền về {{account}} nữa. Lệnh rút đã tạo vẫn được chi trả về tài khoản này.',
    remove: 'Gỡ liên kết',
  },
};
