import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../../ui/feedback/LoadingState.tsx';
import { joinLabels } from '../../../ui/join-labels.ts';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { ScreenTitle } from '../../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../../ui/screen/StackHeader.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { useLicenses } from './use-licenses.ts';

export function LicenseTextScreen(): ReactElement {
  const { licenseIndex } = useLocalSearchParams<{ licenseIndex: string }>();
  const { data: licenses, isError, refetch } = useLicenses();
  const header = <StackHeader fallbackHref="/settings/licenses" />;
  if (!licenses) {
    return <Screen header={header}>{isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}</Screen>;
  }
  const packageLicense = licenses[Number(licenseIndex)];
  if (!packageLicense) return <Redirect href="/settings/licenses" />;

  const { name, version, license, text } = packageLicense;
  // One view for each paragraph, because iOS does not draw a text view that is thousands of points high.
  return (
    <Screen isScrollable header={header}>
      <ScreenTitle title={name} subtitle={joinLabels(version, license)} />
      <View tabIndex={0} style={styles.text}>
        {text.split('\n\n').map((paragraph, index) => (
          <Text key={index} preset="secondary">
            {paragraph}
          </Text>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.md, paddingTop: SPACING.md } });
