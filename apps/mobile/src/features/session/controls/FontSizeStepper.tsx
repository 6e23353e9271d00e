import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FONT_SIZE_RANGE } from '../../../data/song-views/use-song-view.ts';
import { Stepper } from '../../../ui/forms/Stepper.tsx';
import { BarText } from './BarText.tsx';

interface FontSizeStepperProps {
  value: number;
  decrementLabel: string;
  incrementLabel: string;
  onChange: (fontSize: number) => void;
}

export function FontSizeStepper(props: FontSizeStepperProps): ReactElement {
  return (
    <Stepper {...FONT_SIZE_RANGE} {...props}>
      <BarText preset="bodyStrong" aria-live="polite" style={styles.value}>
        {props.value}
      </BarText>
    </Stepper>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 40, textAlign: 'center' } });
