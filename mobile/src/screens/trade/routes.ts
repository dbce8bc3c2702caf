import type { AreaRoutes } from '../../navigation/types';
import OrderTicketScreen from './OrderTicketScreen';

export const tradeRoutes: AreaRoutes = { OrderTicket: OrderTicketScreen };
