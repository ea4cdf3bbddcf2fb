import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '@Components/Base/AppLogo';
import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { IconBadge } from '@Components/Base/IconBadge';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';

export function AboutScreen(): ReactNode {
  const { system } = useServices();
  return (
    <Screen title="About" captureButton="header">
      <ScreenScrollView>
        <View style={styles.identity}>
          <AppLogo />
          <AppText variant="largeTitle">Daybraid</AppText>
          <AppText variant="callout" color="textSecondary">
            Version {system.appVersion}
          </AppText>
        </View>
        <Card style={styles.statement}>
          <IconBadge icon="lock-closed" color="routine" />
          <AppText role="heading" variant="heading">
            Your data stays yours
          </AppText>
          <AppText variant="paragraph" color="textSecondary">
            Everything is stored on this device. With sync on, it is also copied to your own private
            cloud, which we cannot read. Calendar events are read on the device and never uploaded.
          </AppText>
          <AppText variant="paragraph" color="textSecondary">
            Daybraid has no server, no account, no analytics and no ads.
          </AppText>
        </Card>
        <AppText variant="caption" color="textSecondary">
          GTD and Getting Things Done are trademarks of the David Allen Company, which is not
          affiliated with Daybraid and does not endorse it.
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Set in Funnel Display (SIL Open Font License), with icons from Ionicons (MIT License).
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
  statement: { gap: SPACING.sm },
});
