export const en = { title: 'Inbox', titleUnread: 'Inbox, unread messages' };

export const vi: typeof en = { title: 'Hộp thư', titleUnread: 'Hộp thư, có tin chưa đọc' };
