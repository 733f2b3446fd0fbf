import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Skeleton } from '../../../../components/Skeleton';
import { SkeletonGroup } from '../../../../components/SkeletonGroup';
import { Text } from '../../../../components/Text';
import { useDevice } from '../../../../services/device/context';
import type { SignInViewProps } from '../../../../services/device/types';
import { useStyles } from '../styles';

export const SignInPage = (props: Omit<SignInViewProps, 'onLoadEnd'>) => {
  const { t } = useTranslation();
  const { SignInView } = useDevice();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <>
      <Text variant="caption" color="text2" align="center" style={styles.hint}>
        {t('signIn.staySignedIn')} {t('signIn.providerHint')}
      </Text>
      <View style={[styles.page, { paddingBottom: insets.bottom }]}>
        <SignInView {...props} onLoadEnd={() => setIsLoaded(true)} />
        {!isLoaded && (
          <View style={styles.pageSkeleton}>
            <SkeletonGroup>
              <Skeleton height={32} width="50%" />
              <Skeleton height={54} />
              <Skeleton height={54} />
            </SkeletonGroup>
          </View>
        )}
      </View>
    </>
  );
};
