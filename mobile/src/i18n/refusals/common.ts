import type { CommonRefusalCode } from '@phusa/core';

export const en: Record<CommonRefusalCode, string> = {
  Unauthenticated: 'Please sign in again.',
  SessionRevoked: 'You were signed out of all devices. Please sign in again.',
  Forbidden: 'Your account is not allowed to do this.',
  InvalidRequest: 'Some details are not valid. Check them and try again.',
  NotFound: 'We could not find that. It may have been removed.',
  RateLimited: 'Too many requests. Try again at {{retryAt, time}}.',
  NotActive: 'This opens once your account is verified.',
  StalePrices: 'Prices are delayed, so this has to wait until they are live again.',
};

export const vi: typeof en = {
  Unauthenticated: 'Vui lòng đăng nhập lại.',
  SessionRevoked: 'Bạn đã đăng xuất khỏi mọi thiết bị. Vui lòng đăng nhập lại.',
  Forbidden: 'Tài khoản của bạn không được phép làm việc này.',
  InvalidRequest: 'Có thông tin chưa hợp lệ. Hãy kiểm tra rồi thử lại.',
  NotFound: 'Không tìm thấy nội dung này. Có thể nó đã bị gỡ.',
  RateLimited: 'Bạn thao tác quá nhiều lần. Hãy thử lại lúc {{retryAt, time}}.',
  NotActive: 'Tính năng này mở khi tài khoản của bạn được xác minh.',
  StalePrices: 'Giá đang bị trễ nên cần chờ đến khi có giá trực tiếp trở lại.',
};
