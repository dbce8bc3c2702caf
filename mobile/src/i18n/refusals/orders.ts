import type { AlertRefusalCode, OrderRefusalCode } from '@phusa/core';

export const en: Record<OrderRefusalCode | AlertRefusalCode, string> = {
  InvalidOrder: 'Check the order: it needs 1 to 100 lots and a valid price.',
  OffTick: 'The price must be a whole number of ticks.',
  ContractNotOpen: 'This contract is not open for trading.',
  SessionClosed: 'The market is closed, so this order cannot be placed now.',
  InsufficientMargin: 'Insufficient margin. You need {{shortfallVnd, vnd}} more.',
  ExceedsPosition: 'This would close more lots than you hold.',
  WrongSide: 'That trigger is on the wrong side of the price, so it would fire at once.',
  CloseOnly: 'This contract is about to expire. You can only close positions in it.',
  NotWorking: 'This order can no longer be amended.',
  AmendPending: 'The exchange has not confirmed your last change yet. Try again in a moment.',
  AlreadyFilled: 'Already filled',
  TooManyOpenOrders: 'You can have at most {{limit}} open orders. Cancel some first.',
  TooManyAlerts: 'You can have at most {{limit}} price alerts. Delete one first.',
  AlertAlreadyReached: 'The market is already at that price.',
};

export const vi: typeof en = {
  InvalidOrder: 'Hãy kiểm tra lệnh: cần từ 1 đến 100 lot và mức giá hợp lệ.',
  OffTick: 'Giá phải là bội số của bước giá.',
  ContractNotOpen: 'Hợp đồng này hiện không mở giao dịch.',
  SessionClosed: 'Thị trường đang đóng cửa nên chưa thể đặt lệnh này.',
  InsufficientMargin: 'Không đủ ký quỹ. Bạn cần thêm {{shortfallVnd, vnd}}.',
  ExceedsPosition: 'Số lot muốn đóng nhiều hơn số lot bạn đang giữ.',
  WrongSide: 'Giá kích hoạt nằm sai phía nên lệnh sẽ bị kích hoạt ngay.',
  CloseOnly: 'Hợp đồng sắp đáo hạn. Bạn chỉ có thể đóng vị thế.',
  NotWorking: 'Lệnh này không còn sửa được.',
  AmendPending: 'Sở chưa xác nhận lần sửa trước. Vui lòng thử lại sau giây lát.',
  AlreadyFilled: 'Lệnh đã khớp',
  TooManyOpenOrders: 'Bạn chỉ được có tối đa {{limit}} lệnh chờ. Hãy hủy bớt trước.',
  TooManyAlerts: 'Bạn chỉ được đặt tối đa {{limit}} cảnh báo giá. Hãy xóa bớt trước.',
  AlertAlreadyReached: 'Thị trường đang ở đúng mức giá này.',
};
