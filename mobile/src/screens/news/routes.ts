import type { AreaRoutes } from '../../navigation/types';
import ArticleScreen from './ArticleScreen';
import CalendarScreen from './CalendarScreen';

export const newsRoutes = { Article: ArticleScreen, Calendar: CalendarScreen } satisfies AreaRoutes;
