import type { RefusalCode, StaffRefusalCode } from '@phusa/core';
import type { ImportFileErrorCode } from '../../catalogue/ImportFileError';
import type { InputRule } from '../../forms/inputProblems';

type RefusalMessages = Record<StaffRefusalCode, string> & Partial<Record<RefusalCode, string>>;

export const en = {
  refusals: {
    Unauthenticated: 'Your session has ended. Sign out and sign in again.',
    SessionRevoked: 'You were signed out of all devices. Sign in again.',
    Forbidden: 'Your roles do not allow this.',
    InvalidRequest: 'Some details are not valid. Check them and try again.',
    NotFound: 'The record, or a symbol that you entered, does not exist.',
    NotActive: 'This client’s account is not active.',
    RateLimited: 'Too many requests. Try again at {{retryAt}}.',
    InvalidPhone: 'Enter a Vietnamese mobile number.',
    WrongCode: 'That code is wrong. Attempts left: {{attemptsLeft}}.',
    CodeExpired: 'That code has expired. Ask for a new one.',
    OtpLocked: 'Too many wrong codes. Try again at {{retryAt}}.',
    SmsUnavailable: 'The SMS could not be sent. Try again in a moment.',
    OffTick: 'Entry, stop and target must be multiples of the contract’s tick size.',
    WrongSide:
      'A Buy needs its stop below the entry and its target above. A Sell needs the opposite.',
    NotDuplicate: 'No earlier deposit accounts for this money. Assign it or return it.',
    LikelyDuplicate:
      'Not credited. This client already has a deposit of the same amount, with reference {{duplicateOfId}}. Check the bank statement.',
    SelfApproval: 'You cannot act on your own account or money. Ask a colleague.',
    AlreadyHandled: 'This has already been done, perhaps by a colleague. Check the list.',
    AlreadyExists: 'This already exists, so nothing was saved. Edit the existing one instead.',
    StaleEdit:
      'This was changed after you opened it, so nothing was saved. Open it again to start from the latest values.',
    UnknownPhone: 'Nobody has signed in with this number yet. Ask its owner to sign in once.',
    LastAdmin: 'This is the last admin. Grant the role to someone else first.',
    ImmutableTerm: 'The product code and tick size of {{symbol}} cannot change once listed.',
    ContractInUse:
      'Clients still have positions or open orders in {{symbol}}. Until they have none, it cannot be closed, and its size, currency and quote scale cannot change.',
    MissingExchangeRate:
      'There is no exchange rate for {{currency}}. Add it under Rates and settings.',
    MarginMoreThanDoubled:
      'Clients are trading {{symbol}}, so one edit can at most double its maintenance margin. Check that you entered it in the contract’s currency, not in đồng.',
    CloseByInPast:
      'Clients are trading {{symbol}}, and a close-by time in the past would close their positions at once. Check the date.',
    FutureRateDate: 'A rate applies as soon as it is saved, so its date cannot be in the future.',
    FigureOutOfRange:
      'The tick value or a margin of {{symbol}} would be 0 ₫ or far too large. Check its terms and the rate.',
  } satisfies RefusalMessages,
  inputRules: {
    Required: 'Fill this in.',
    Invalid: 'This value is not valid.',
    TooLong: 'Use at most {{limit}} characters.',
    TooMany: 'Use at most {{limit}} items.',
    TooSmall: 'Enter {{limit}} or more.',
    TooBig: 'Enter {{limit}} or less.',
    NotPositive: 'Enter a value above 0.',
    NotWhole: 'Enter a whole number.',
    NotAChoice: 'Use one of: {{limit}}.',
    NotYesOrNo: 'Write yes or no.',
    NoChange: 'This would change nothing.',
    InvalidNumber: 'Enter a number with no unit, such as 5000 or 0.25.',
    AmbiguousNumber:
      'The mark could group thousands or start decimals. Remove it (1250), or add a zero after the decimals (1.2500).',
    InvalidAmount: 'Enter a whole number of đồng, such as 350000.',
    InvalidDate:
      'Enter a real date with a four-digit year, such as 2027-03-25 or 25/03/2027. In Excel, format the cell as a date.',
    AmbiguousDate:
      'The day and month could be either way round. Write the year first, as in 2027-03-05 for 5 March.',
    MissingTime:
      'Add the time of day in Vietnam, as in 2027-03-25 21:00. For midnight in Excel, format the cell as text.',
    InvalidCode: 'This is empty, has the wrong length or has characters that are not allowed.',
    InvalidOtp: 'Enter the six digits from the SMS.',
    InvalidUrl: 'Enter an address that starts with https:// or http://.',
    InvalidPhone: 'Enter a Vietnamese mobile number, such as 0912 345 678.',
    UnknownClient: 'Enter the number of a registered client.',
    InvalidSessions: 'Write days and hours like this: Sun-Thu 19:00-07:45+1; Mon-Fri 08:30-13:20.',
    ImmutableTerm: 'This cannot change once the contract is listed. Restore the listed value.',
    MissingExchangeRate:
      'This currency has no exchange rate. Add it under Rates and settings first.',
    ExtraCell:
      'This row has more cells than the header. Remove the extra cell, or put quotes around a value that contains the separator.',
    NotAContract:
      'Most of this row is empty. Complete it, or delete it if it is a note or a total.',
    CloseByAfterExpiry: 'The close-by time cannot be after the last trading day.',
    DuplicateSymbol: 'An earlier row has this symbol. Keep one row for each contract.',
    LargeRateChange: 'This is far from the current rate. Check it, then confirm below.',
    LiquidationAboveWarning: 'The liquidation level must be below the margin call level.',
    MaintenanceAboveInitial: 'Maintenance margin cannot exceed initial margin.',
    RateBackdated: 'The date cannot be earlier than that of the current rate.',
    SymbolMismatch:
      'Write the product code, then a month letter and a two-digit year (KCEH27) or 3M (LDKZ3M).',
    UnknownTimeZone: 'Enter a time zone name, such as America/Chicago.',
  } satisfies Record<InputRule, string>,
  importErrors: {
    TooLarge:
      'The file is larger than {{detail}} MB. Split it, or remove other sheets and pictures.',
    TooManyRows: 'The file has more than {{detail}} contracts. Split it into smaller files.',
    UnsupportedType: 'Choose an .xlsx or .csv file. In Excel, use Save As and pick Excel Workbook.',
    UnreadableWorkbook:
      'The workbook is damaged or has a password. Open it in Excel and save it again as .xlsx.',
    NotUtf8:
      'The file is not UTF-8, so Vietnamese names would be damaged. In Excel, save it as CSV UTF-8 or as .xlsx.',
    UnclosedQuote:
      'Row {{detail}} has a quotation mark with no partner. Remove it or close the quote.',
    NoHeader: 'The file has no header row with the column names below. Start from the template.',
    NoRows: 'The file has no contracts below its header row.',
    SeveralSheets: 'Several sheets hold contracts: {{detail}}. Keep only one.',
    MissingColumns: 'The header lacks these columns: {{detail}}.',
    DuplicateColumns: 'The header repeats these columns: {{detail}}. Keep one of each.',
  } satisfies Record<ImportFileErrorCode, string>,
};

export const vi: typeof en = {
  refusals: {
    Unauthenticated: 'Phiên đăng nhập đã hết. Hãy đăng xuất rồi đăng nhập lại.',
    SessionRevoked: 'Bạn đã đăng xuất khỏi mọi thiết bị. Hãy đăng nhập lại.',
    Forbidden: 'Bạn không có quyền làm việc này.',
    InvalidRequest: 'Có thông tin chưa hợp lệ. Hãy kiểm tra rồi thử lại.',
    NotFound: 'Bản ghi này, hoặc một mã hợp đồng bạn nhập, không tồn tại.',
    NotActive: 'Tài khoản của khách hàng này không ở trạng thái hoạt động.',
    RateLimited: 'Bạn thao tác quá nhiều lần. Hãy thử lại lúc {{retryAt}}.',
    InvalidPhone: 'Hãy nhập số di động Việt Nam.',
    WrongCode: 'Mã không đúng. Còn {{attemptsLeft}} lần thử.',
    CodeExpired: 'Mã đã hết hạn. Hãy yêu cầu mã mới.',
    OtpLocked: 'Nhập sai mã quá nhiều lần. Hãy thử lại lúc {{retryAt}}.',
    SmsUnavailable: 'Chưa gửi được SMS. Hãy thử lại sau giây lát.',
    OffTick: 'Giá vào lệnh, cắt lỗ và mục tiêu phải là bội số của bước giá.',
    WrongSide:
      'Lệnh Mua cần giá cắt lỗ thấp hơn và mục tiêu cao hơn giá vào lệnh. Lệnh Bán thì ngược lại.',
    NotDuplicate: 'Khoản này không trùng với khoản nộp nào trước đó. Hãy ghi có hoặc hoàn trả.',
    LikelyDuplicate:
      'Chưa ghi có. Khách hàng này đã có một khoản nộp cùng số tiền, mã giao dịch {{duplicateOfId}}. Hãy đối chiếu sao kê ngân hàng.',
    SelfApproval: 'Bạn không thể tự xử lý tài khoản hay tiền của mình. Hãy nhờ đồng nghiệp.',
    AlreadyHandled: 'Việc này đã được thực hiện, có thể bởi đồng nghiệp. Hãy xem lại danh sách.',
    AlreadyExists: 'Mục này đã tồn tại nên chưa có gì được lưu. Hãy sửa mục hiện có.',
    StaleEdit:
      'Dữ liệu đã thay đổi sau khi bạn mở nên chưa có gì được lưu. Hãy mở lại để sửa trên số liệu mới nhất.',
    UnknownPhone: 'Số này chưa từng đăng nhập. Hãy nhờ chủ số đăng nhập một lần.',
    LastAdmin: 'Đây là quản trị viên cuối cùng. Hãy cấp quyền này cho người khác trước.',
    ImmutableTerm: 'Không thể đổi mã hàng hóa và bước giá của {{symbol}} sau khi niêm yết.',
    ContractInUse:
      'Khách hàng vẫn còn vị thế hoặc lệnh chờ ở {{symbol}}, nên chưa thể đóng hợp đồng hay đổi độ lớn, tiền tệ và hệ số yết giá.',
    MissingExchangeRate: 'Chưa có tỷ giá {{currency}}. Hãy thêm ở mục Tỷ giá và cài đặt.',
    MarginMoreThanDoubled:
      'Khách hàng đang giao dịch {{symbol}} nên mỗi lần sửa chỉ được tăng ký quỹ duy trì tối đa gấp đôi. Hãy kiểm tra bạn đã nhập theo tiền tệ của hợp đồng, không phải theo đồng.',
    CloseByInPast:
      'Khách hàng đang giao dịch {{symbol}}; hạn tất toán trong quá khứ sẽ đóng ngay vị thế của họ. Hãy kiểm tra lại ngày.',
    FutureRateDate: 'Tỷ giá có hiệu lực ngay khi lưu nên ngày áp dụng không được ở tương lai.',
    FigureOutOfRange:
      'Giá trị bước giá hoặc mức ký quỹ của {{symbol}} sẽ bằng 0 ₫ hoặc quá lớn. Hãy kiểm tra đặc tả và tỷ giá.',
  },
  inputRules: {
    Required: 'Hãy điền mục này.',
    Invalid: 'Giá trị này không hợp lệ.',
    TooLong: 'Tối đa {{limit}} ký tự.',
    TooMany: 'Tối đa {{limit}} mục.',
    TooSmall: 'Hãy nhập từ {{limit}} trở lên.',
    TooBig: 'Hãy nhập từ {{limit}} trở xuống.',
    NotPositive: 'Hãy nhập giá trị lớn hơn 0.',
    NotWhole: 'Hãy nhập số nguyên.',
    NotAChoice: 'Hãy dùng một trong các giá trị: {{limit}}.',
    NotYesOrNo: 'Hãy ghi có hoặc không.',
    NoChange: 'Lựa chọn này không làm thay đổi gì.',
    InvalidNumber: 'Hãy nhập số, không kèm đơn vị, ví dụ 5000 hoặc 0,25.',
    AmbiguousNumber:
      'Không rõ đây là dấu hàng nghìn hay dấu thập phân. Hãy bỏ dấu (1250) hoặc thêm số 0 vào cuối phần thập phân (1,2500).',
    InvalidAmount: 'Hãy nhập số tiền chẵn đồng, ví dụ 350000.',
    InvalidDate:
      'Hãy nhập ngày có thật với năm đủ bốn chữ số, ví dụ 2027-03-25 hoặc 25/03/2027. Trong Excel, hãy định dạng ô là ngày.',
    AmbiguousDate:
      'Không rõ đâu là ngày, đâu là tháng. Hãy ghi năm trước, ví dụ 2027-03-05 cho ngày 5 tháng 3.',
    MissingTime:
      'Hãy ghi thêm giờ Việt Nam, ví dụ 2027-03-25 21:00. Nếu là 00:00, hãy định dạng ô Excel là Text.',
    InvalidCode: 'Mục này đang trống, sai độ dài hoặc có ký tự không được phép.',
    InvalidOtp: 'Hãy nhập 6 chữ số trong tin nhắn.',
    InvalidUrl: 'Hãy nhập địa chỉ bắt đầu bằng https:// hoặc http://.',
    InvalidPhone: 'Hãy nhập số di động Việt Nam, ví dụ 0912 345 678.',
    UnknownClient: 'Hãy nhập số của một khách hàng đã đăng ký.',
    InvalidSessions: 'Hãy ghi thứ và giờ theo mẫu: Sun-Thu 19:00-07:45+1; Mon-Fri 08:30-13:20.',
    ImmutableTerm: 'Không thể đổi sau khi niêm yết. Hãy nhập lại giá trị đang niêm yết.',
    MissingExchangeRate: 'Tiền tệ này chưa có tỷ giá. Hãy thêm ở mục Tỷ giá và cài đặt trước.',
    ExtraCell:
      'Dòng này có nhiều ô hơn dòng tiêu đề. Hãy xóa ô thừa hoặc đặt giá trị có dấu phân cách trong ngoặc kép.',
    NotAContract:
      'Dòng này gần như trống. Hãy điền đủ, hoặc xóa đi nếu đó là ghi chú hay dòng tổng.',
    CloseByAfterExpiry: 'Hạn tất toán không được sau ngày giao dịch cuối cùng.',
    DuplicateSymbol: 'Mã này đã có ở dòng phía trên. Mỗi hợp đồng chỉ giữ một dòng.',
    LargeRateChange:
      'Mức này lệch nhiều so với tỷ giá hiện tại. Hãy kiểm tra rồi xác nhận bên dưới.',
    LiquidationAboveWarning: 'Ngưỡng tất toán bắt buộc phải thấp hơn ngưỡng gọi ký quỹ.',
    MaintenanceAboveInitial: 'Ký quỹ duy trì không được lớn hơn ký quỹ ban đầu.',
    RateBackdated: 'Ngày áp dụng không được trước ngày của tỷ giá hiện tại.',
    SymbolMismatch:
      'Hãy ghi mã hàng hóa, tiếp theo là ký hiệu tháng và hai số cuối của năm (KCEH27) hoặc 3M (LDKZ3M).',
    UnknownTimeZone: 'Hãy nhập tên múi giờ, ví dụ America/Chicago.',
  },
  importErrors: {
    TooLarge: 'Tệp lớn hơn {{detail}} MB. Hãy tách tệp hoặc xóa bớt trang tính và hình ảnh.',
    TooManyRows: 'Tệp có hơn {{detail}} hợp đồng. Hãy tách thành nhiều tệp nhỏ.',
    UnsupportedType:
      'Hãy chọn tệp .xlsx hoặc .csv. Trong Excel, dùng Save As và chọn Excel Workbook.',
    UnreadableWorkbook:
      'Tệp bị hỏng hoặc có mật khẩu. Hãy mở bằng Excel rồi lưu lại dưới dạng .xlsx.',
    NotUtf8:
      'Tệp không phải UTF-8 nên tên tiếng Việt sẽ bị lỗi. Trong Excel, hãy lưu dưới dạng CSV UTF-8 hoặc .xlsx.',
    UnclosedQuote: 'Dòng {{detail}} có dấu ngoặc kép bị lẻ. Hãy xóa hoặc đóng ngoặc.',
    NoHeader: 'Tệp không có dòng tiêu đề với các tên cột bên dưới. Hãy bắt đầu từ tệp mẫu.',
    NoRows: 'Tệp không có hợp đồng nào dưới dòng tiêu đề.',
    SeveralSheets: 'Có nhiều trang tính chứa hợp đồng: {{detail}}. Hãy chỉ giữ một trang.',
    MissingColumns: 'Dòng tiêu đề thiếu các cột: {{detail}}.',
    DuplicateColumns: 'Dòng tiêu đề bị lặp các cột: {{detail}}. Mỗi cột chỉ giữ một lần.',
  },
};
