import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLatestInboxItems } from '../../api/inbox';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useUser } from '../../store/session';
import { colors, radii } from '../../theme';
import IconButton from '../common/IconButton';

export default function InboxButton(): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useRootNavigation();
  const { inboxReadAt } = useUser();
  const hasUnread = useLatestInboxItems()?.some(item => item.createdAt > inboxReadAt);
  return (
    <View>
      <IconButton
        icon={Bell}
        label={t(hasUnread ? 'titleUnread' : 'title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {hasUnread ? <View style={styles.unreadMark} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  unreadMark: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 11,
    height: 11,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.gold,
    pointerEvents: 'none',
  },
});
