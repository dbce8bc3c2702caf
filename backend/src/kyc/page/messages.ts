import type { IdDetailsProblem, KycPhotoKind, Locale } from '@phusa/core';

export type PageProblem = IdDetailsProblem | 'IdNumberInUse' | 'RateLimited' | 'Expired' | 'Failed';

export type PageMessages = {
  title: string;
  intro: string;
  loading: string;
  photos: Record<KycPhotoKind, string>;
  idNumber: string;
  idNumberPlaceholder: string;
  birthDate: string;
  submit: string;
  submitted: string;
  problems: Record<PageProblem, string>;
};

export const PAGE_MESSAGES: Record<Locale, PageMessages> = {
  en: {
    title: 'Check and confirm',
    intro: 'Tap a photo to see that it is sharp, then copy two details from your card.',
    loading: 'Loading your photos…',
    photos: { idFront: 'ID front', idBack: 'ID back', selfie: 'Selfie' },
    idNumber: 'ID number',
    idNumberPlaceholder: '12 digits',
    birthDate: 'Date of birth',
    submit: 'Confirm details',
    submitted: 'Your details are saved.',
    problems: {
      InvalidIdNumber: 'A citizen ID number has 12 digits.',
      InvalidBirthDate: 'Enter a real date as day, month and year, such as 25/03/1990.',
      Underage: 'You must be 18 or over to open an account.',
      BirthYearMismatch: 'This ID number belongs to another year of birth. Check both.',
      IdNumberInUse: 'This ID number already belongs to another Phusa account.',
      RateLimited: 'Too many attempts. Try again in an hour.',
      Expired: 'This page has expired. Reload it with the button at the top.',
      Failed: 'We could not reach Phusa. Check your connection and try again.',
    },
  },
  vi: {
    title: 'Kiểm tra và xác nhận',
    intro: 'Chạm vào từng ảnh để kiểm tra độ rõ, rồi nhập hai thông tin in trên thẻ.',
    loading: 'Đang tải ảnh của bạn…',
    photos: { idFront: 'Mặt trước', idBack: 'Mặt sau', selfie: 'Chân dung' },
    idNumber: 'Số căn cước',
    idNumberPlaceholder: '12 chữ số',
    birthDate: 'Ngày sinh',
    submit: 'Xác nhận thông tin',
    submitted: 'Đã lưu thông tin của bạn.',
    problems: {
      InvalidIdNumber: 'Số căn cước gồm 12 chữ số.',
      InvalidBirthDate: 'Hãy nhập ngày hợp lệ theo thứ tự ngày, tháng, năm, ví dụ 25/03/1990.',
      Underage: 'Bạn phải từ đủ 18 tuổi để mở tài khoản.',
      BirthYearMismatch: 'Số căn cước không khớp với năm sinh. Hãy kiểm tra lại cả hai.',
      IdNumberInUse: 'Số căn cước này đã được dùng cho một tài khoản Phusa khác.',
      RateLimited: 'Bạn đã thử quá nhiều lần. Hãy thử lại sau một giờ.',
      Expired: 'Trang đã hết hạn. Hãy tải lại bằng nút ở phía trên.',
      Failed: 'Không kết nối được tới Phusa. Hãy kiểm tra mạng rồi thử lại.',
    },
  },
};
