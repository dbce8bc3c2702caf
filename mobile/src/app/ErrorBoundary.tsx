import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';

type Props = { children: ReactNode; onError: (error: unknown) => void };
type State = { hasFailed: boolean };

/** Reports a render error and offers to mount `children` afresh. React has no hook for this. */
export default class ErrorBoundary extends Component<Props, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasFailed ? (
      <CrashScreen onRestart={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Screen>
      <View style={styles.center}>
        <EmptyState
          icon={TriangleAlert}
          title={t('crash.title')}
          hint={t('crash.hint')}
          action={{ label: t('crash.action'), onPress: onRestart }}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, justifyContent: 'center' },
});
