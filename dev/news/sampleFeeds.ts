import type { FeedSourceSettings } from '@phusa/core';

export type SampleFeed = Omit<FeedSourceSettings, 'kind'> & {
  id: string;
  name: string;
  items: Array<{ title: string; description: string }>;
};

/** Background explainers, so that no sample reports an event that did not happen. */
export const SAMPLE_FEEDS: SampleFeed[] = [
  {
    id: 'sample-macro',
    name: 'Bản tin vĩ mô (mẫu)',
    category: 'Macro',
    productCodes: ['CLE'],
    items: [
      {
        title: 'Vì sao đồng USD mạnh thường gây sức ép lên giá hàng hóa',
        description:
          '<p>Phần lớn hàng hóa được định giá bằng USD. Khi đồng tiền này tăng giá, người mua dùng tiền tệ khác phải trả nhiều hơn và nhu cầu có xu hướng giảm.</p>',
      },
      {
        title: 'What the weekly US oil inventory report measures',
        description:
          '<p>The report counts crude oil and fuels held in storage. Prices tend to react to the gap between the figure and what the market expected.</p>',
      },
      {
        title: 'Chỉ số PMI sản xuất cho biết gì về nhu cầu năng lượng và kim loại',
        description:
          '<p>PMI trên 50 điểm cho thấy hoạt động sản xuất đang mở rộng, thường đi cùng nhu cầu nguyên liệu cao hơn.</p>',
      },
    ],
  },
  {
    id: 'sample-crops',
    name: 'Bản tin mùa vụ (mẫu)',
    category: 'Crop',
    productCodes: ['KCE', 'LRC', 'ZCE'],
    items: [
      {
        title: 'Cách đọc bảng cung cầu trong báo cáo WASDE',
        description:
          '<p>Hãy bắt đầu từ <strong>tồn kho cuối vụ</strong>. Con số này gộp sản lượng, tiêu thụ và xuất khẩu vào một dòng.</p>',
      },
      {
        title: 'Mưa đầu mùa và niên vụ cà phê ở Tây Nguyên',
        description:
          '<p>Lượng mưa trong giai đoạn ra hoa và nuôi trái quyết định phần lớn năng suất Robusta của vụ kế tiếp.</p>',
      },
      {
        title: 'How crop condition ratings move corn',
        description:
          '<p>Traders follow the share of the crop rated good or excellent from week to week through the growing season.</p>',
      },
    ],
  },
  {
    id: 'sample-monetary',
    name: 'Bản tin tiền tệ (mẫu)',
    category: 'Monetary',
    productCodes: ['SIE'],
    items: [
      {
        title: 'Lãi suất của Fed tác động tới giá bạc như thế nào',
        description:
          '<p>Kim loại quý không sinh lãi, nên lãi suất thực càng cao thì chi phí cơ hội của việc nắm giữ càng lớn.</p>',
      },
      {
        title: 'Reading an FOMC statement in five minutes',
        description:
          '<p>Compare it with the previous statement: the words that changed carry the message.</p>',
      },
    ],
  },
];
