import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PushedHeader } from './PushedHeader';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StateCard } from './StateCard';

interface ErrorScreenProps {
  /** Adds a back button, for a pushed screen. */
  onBack?(): void;
}

const ErrorScreen = ({ onBack }: ErrorScreenProps) => {
  const { t } = useTranslation();
  const { resetBoundary } = useErrorBoundary();
  return (
    <Screen>
      {onBack && <PushedHeader onBack={onBack} />}
      <ScrollContent contentContainerStyle={styles.content}>
        <StateCard
          variant="error"
          icon={TriangleAlert}
          title={t('common.screenError.title')}
          message={t('common.screenError.message')}
          action={{ label: t('common.tryAgain'), onPress: resetBoundary }}
        />
      </ScrollContent>
    </Screen>
  );
};

/** Confines a render error to one screen. */
export const ScreenErrorBoundary = ({
  onBack,
  children,
}: PropsWithChildren<ErrorScreenProps>) => (
  <ErrorBoundary fallback={<ErrorScreen onBack={onBack} />}>
    {children}
  </ErrorBoundary>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
