// A change to the wording of `acceptsDataUse` or `acceptsRisk` needs a new `CONSENT_VERSION`.
export const en = {
  stepCount: 'Step {{step}} of {{total}}',
  stages: { profile: 'About you', identity: 'Verify your identity', bank: 'Link your bank' },
  profile: {
    intro: 'Have your citizen ID card and your bank account number at hand.',
    verifiedPhone: 'Verified phone number',
    fullName: 'Full name',
    fullNameHint: 'Exactly as on your ID card.',
    email: 'Email',
    consentMissing: 'Tick both boxes at the end of the form to continue.',
    edit: 'Edit your name or email',
  },
  consentVersion: 'Version {{version}}',
  acceptsDataUse: {
    summary:
      'I agree that Phusa processes my personal data, including my ID photos and bank details, to open and run my account.',
    read: 'How we use your data',
    title: 'Use of personal data',
    sections: [
      {
        heading: 'What we collect',
        text: 'Your name, phone number and email; your ID number, birth date, ID photos and selfie; your bank accounts; and your orders and transfers. ID photos, bank details and transaction history are sensitive personal data.',
      },
      {
        heading: 'Why',
        text: 'To verify who you are, carry out your orders, move your money, warn you about margin and keep the records that the law requires. We do not sell your data or use it for advertising.',
      },
      {
        heading: 'Who receives it',
        text: 'Phusa’s operations staff, the commodity exchange, the designated bank, our SMS provider and, on a lawful request, the authorities. It is stored with Google Firebase, on servers outside Vietnam.',
      },
      {
        heading: 'Your rights',
        text: 'You may ask to see or correct your data. You withdraw this consent by closing your account in Account, Security. Records that the law requires us to keep are retained after that.',
      },
    ],
  },
  acceptsRisk: {
    summary:
      'I understand that futures are traded on margin and that I can lose more than I deposit.',
    read: 'Read the risk disclosure',
    title: 'Risk disclosure',
    sections: [
      {
        heading: 'Losses can exceed your deposit',
        text: 'Margin is a small part of a contract’s value, so a small price move is a large gain or loss. If your account goes below zero, you owe the difference.',
      },
      {
        heading: 'Positions can be closed for you',
        text: 'If your margin falls too low, or a contract nears delivery, Phusa may close your positions at the market price without asking you.',
      },
      {
        heading: 'A stop loss is not a guarantee',
        text: 'Prices can jump, and trading can be halted or locked at a limit. An order may then fill at a worse price, or not at all.',
      },
      {
        heading: 'Nobody can promise a profit',
        text: 'Commentary and recommendations are opinions. Exchange rates, fees and network outages also affect your result. Trade only with money that you can afford to lose.',
      },
    ],
  },
  photos: {
    count: 'Photo {{number}} of {{total}}',
    idFront: {
      title: 'Front of your ID card',
      hint: 'Fit all four corners in the frame, with no glare.',
    },
    idBack: { title: 'Back of your ID card', hint: 'Turn the card over and keep it flat.' },
    selfie: { title: 'Your selfie', hint: 'Look straight ahead, without glasses, hat or mask.' },
    checkHint: 'Is it sharp, with nothing cut off?',
    capture: 'Take photo',
    captureFailed: 'The camera could not take the photo. Try again.',
    use: 'Use this photo',
    retake: 'Retake',
  },
  camera: {
    title: 'Phusa needs your camera',
    reason:
      'We must verify who you are before you trade, with photos of your ID card and your face. They are not saved on this phone.',
    denied: 'Camera access is turned off. Allow it in Settings, then come back here.',
    open: 'Open camera',
    openSettings: 'Open Settings',
  },
  idDetails: {
    pageTitle: 'Identity verification',
    reload: 'Reload the page',
    retake: 'Retake a photo',
  },
  bank: {
    intro: 'You will deposit from this account and withdraw to it. It must be in your own name.',
    bank: 'Bank',
    choose: 'Choose a bank',
    search: 'Search banks',
    noMatch: 'No bank matches',
    noMatchHint: 'Try its short name, such as Vietcombank or VCB.',
    accountNumber: 'Account number',
    accountNumberHint: 'The account number, not the number on your card.',
    holderName: 'Account holder',
    submit: 'Submit for review',
  },
  status: {
    None: { title: 'Open your account', tag: 'Not verified', action: 'Continue registration' },
    Pending: { title: 'Your account', tag: 'Pending review' },
    Rejected: { title: 'Your account', tag: 'Not approved', action: 'Resubmit application' },
    Active: { title: 'Your account', tag: 'Active' },
    rejectionTitle: 'Why it was not approved',
  },
  milestones: {
    register: {
      title: 'Register',
      hint: 'Your details, ID photos and bank account.',
      pendingHint: 'We are checking your documents. Trading opens once they are approved.',
    },
    fund: {
      title: 'Fund your margin account',
      hint: 'Transfer from your linked bank account.',
      action: 'Add funds',
    },
    trade: {
      title: 'Start trading',
      hint: 'Micro contracts need the least margin.',
      action: 'Browse markets',
    },
    completed: '{{title}}: done',
  },
  submitted: {
    Pending: {
      title: 'Application sent',
      text: 'Our team is reviewing it. You can follow prices and news while you wait.',
    },
    Active: { title: 'Your account is open', text: 'Fund your margin account to start trading.' },
  },
};

export const vi: typeof en = {
  stepCount: 'Bước {{step}}/{{total}}',
  stages: {
    profile: 'Thông tin cá nhân',
    identity: 'Xác minh danh tính',
    bank: 'Liên kết ngân hàng',
  },
  profile: {
    intro: 'Hãy chuẩn bị sẵn thẻ căn cước và số tài khoản ngân hàng của bạn.',
    verifiedPhone: 'Số điện thoại đã xác thực',
    fullName: 'Họ và tên',
    fullNameHint: 'Nhập đúng như trên thẻ căn cước.',
    email: 'Email',
    consentMissing: 'Hãy đánh dấu cả hai ô ở cuối trang để tiếp tục.',
    edit: 'Sửa họ tên hoặc email',
  },
  consentVersion: 'Phiên bản {{version}}',
  acceptsDataUse: {
    summary:
      'Tôi đồng ý để Phusa xử lý dữ liệu cá nhân của tôi, gồm ảnh căn cước và thông tin ngân hàng, nhằm mở và quản lý tài khoản.',
    read: 'Cách Phusa dùng dữ liệu',
    title: 'Xử lý dữ liệu cá nhân',
    sections: [
      {
        heading: 'Dữ liệu được thu thập',
        text: 'Họ tên, số điện thoại, email; số căn cước, ngày sinh, ảnh căn cước và ảnh chân dung; tài khoản ngân hàng; lịch sử lệnh và nộp rút tiền. Ảnh căn cước, thông tin ngân hàng và lịch sử giao dịch là dữ liệu cá nhân nhạy cảm.',
      },
      {
        heading: 'Mục đích',
        text: 'Xác minh danh tính, thực hiện lệnh, xử lý nộp rút tiền, cảnh báo ký quỹ và lưu trữ hồ sơ theo quy định của pháp luật. Phusa không bán dữ liệu của bạn và không dùng dữ liệu để quảng cáo.',
      },
      {
        heading: 'Bên nhận dữ liệu',
        text: 'Nhân viên nghiệp vụ của Phusa, Sở giao dịch hàng hóa, ngân hàng chỉ định, nhà cung cấp SMS và cơ quan nhà nước khi có yêu cầu hợp pháp. Dữ liệu được lưu trên Google Firebase, tại máy chủ ngoài lãnh thổ Việt Nam.',
      },
      {
        heading: 'Quyền của bạn',
        text: 'Bạn có quyền yêu cầu xem và chỉnh sửa dữ liệu. Để rút lại sự đồng ý, hãy đóng tài khoản trong mục Tài khoản, Bảo mật. Hồ sơ mà pháp luật yêu cầu lưu trữ vẫn được giữ lại sau đó.',
      },
    ],
  },
  acceptsRisk: {
    summary:
      'Tôi hiểu hợp đồng tương lai là giao dịch ký quỹ và tôi có thể lỗ nhiều hơn số tiền đã nộp.',
    read: 'Đọc bản công bố rủi ro',
    title: 'Bản công bố rủi ro',
    sections: [
      {
        heading: 'Khoản lỗ có thể vượt số tiền đã nộp',
        text: 'Tiền ký quỹ chỉ bằng một phần nhỏ giá trị hợp đồng, nên giá biến động nhẹ cũng gây lãi hoặc lỗ lớn. Nếu tài khoản bị âm, bạn phải nộp bù phần thiếu.',
      },
      {
        heading: 'Vị thế có thể bị đóng bắt buộc',
        text: 'Khi ký quỹ xuống quá thấp hoặc hợp đồng sắp đến kỳ giao hàng, Phusa có thể đóng vị thế của bạn theo giá thị trường mà không cần hỏi trước.',
      },
      {
        heading: 'Lệnh cắt lỗ không phải là bảo đảm',
        text: 'Giá có thể nhảy cách quãng, thị trường có thể tạm ngừng hoặc chạm biên độ. Khi đó lệnh có thể khớp ở giá xấu hơn hoặc không khớp.',
      },
      {
        heading: 'Không ai có thể cam kết lợi nhuận',
        text: 'Nhận định và khuyến nghị chỉ mang tính tham khảo. Tỷ giá, phí và sự cố đường truyền cũng ảnh hưởng tới kết quả. Chỉ giao dịch bằng số tiền bạn chấp nhận mất.',
      },
    ],
  },
  photos: {
    count: 'Ảnh {{number}}/{{total}}',
    idFront: {
      title: 'Mặt trước căn cước',
      hint: 'Đặt đủ bốn góc thẻ trong khung, tránh bị lóa.',
    },
    idBack: { title: 'Mặt sau căn cước', hint: 'Lật thẻ lại và đặt trên mặt phẳng.' },
    selfie: { title: 'Ảnh chân dung', hint: 'Nhìn thẳng, không đeo kính, mũ hay khẩu trang.' },
    checkHint: 'Ảnh đã rõ nét và không bị mất góc chứ?',
    capture: 'Chụp ảnh',
    captureFailed: 'Máy ảnh không chụp được. Hãy thử lại.',
    use: 'Dùng ảnh này',
    retake: 'Chụp lại',
  },
  camera: {
    title: 'Phusa cần dùng máy ảnh',
    reason:
      'Trước khi bạn giao dịch, Phusa phải xác minh danh tính bằng ảnh căn cước và ảnh chân dung. Ảnh không được lưu trên máy này.',
    denied: 'Quyền dùng máy ảnh đang tắt. Hãy bật trong Cài đặt rồi quay lại đây.',
    open: 'Mở máy ảnh',
    openSettings: 'Mở Cài đặt',
  },
  idDetails: {
    pageTitle: 'Trang xác minh danh tính',
    reload: 'Tải lại trang',
    retake: 'Chụp lại ảnh',
  },
  bank: {
    intro: 'Bạn sẽ nộp và rút tiền qua tài khoản này. Tài khoản phải đứng tên bạn.',
    bank: 'Ngân hàng',
    choose: 'Chọn ngân hàng',
    search: 'Tìm ngân hàng',
    noMatch: 'Không tìm thấy ngân hàng',
    noMatchHint: 'Hãy thử tên viết tắt, ví dụ Vietcombank hoặc VCB.',
    accountNumber: 'Số tài khoản',
    accountNumberHint: 'Nhập số tài khoản, không phải số in trên thẻ.',
    holderName: 'Chủ tài khoản',
    submit: 'Gửi hồ sơ',
  },
  status: {
    None: { title: 'Mở tài khoản', tag: 'Chưa xác minh', action: 'Tiếp tục đăng ký' },
    Pending: { title: 'Hồ sơ của bạn', tag: 'Đang chờ duyệt' },
    Rejected: { title: 'Hồ sơ của bạn', tag: 'Chưa được duyệt', action: 'Gửi lại hồ sơ' },
    Active: { title: 'Hồ sơ của bạn', tag: 'Đã kích hoạt' },
    rejectionTitle: 'Lý do chưa được duyệt',
  },
  milestones: {
    register: {
      title: 'Đăng ký',
      hint: 'Thông tin cá nhân, ảnh căn cước và tài khoản ngân hàng.',
      pendingHint: 'Phusa đang kiểm tra hồ sơ. Bạn giao dịch được ngay khi hồ sơ được duyệt.',
    },
    fund: {
      title: 'Nộp tiền ký quỹ',
      hint: 'Chuyển khoản từ tài khoản ngân hàng đã liên kết.',
      action: 'Nộp ký quỹ',
    },
    trade: {
      title: 'Bắt đầu giao dịch',
      hint: 'Hợp đồng micro cần ít ký quỹ nhất.',
      action: 'Xem thị trường',
    },
    completed: '{{title}}: đã xong',
  },
  submitted: {
    Pending: {
      title: 'Đã gửi hồ sơ',
      text: 'Phusa đang xét duyệt hồ sơ. Trong lúc chờ, bạn có thể theo dõi giá và tin tức.',
    },
    Active: { title: 'Tài khoản đã được mở', text: 'Hãy nộp tiền ký quỹ để bắt đầu giao dịch.' },
  },
};
