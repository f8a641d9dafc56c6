import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BeatPulse } from '@/components/music/BeatLight';
import { TempoReadout } from '@/components/music/TempoReadout';
import { TempoStepButton } from '@/components/music/TempoStepButton';
import type { Size } from '@/components/useMeasuredSize';

import { useTempoProps } from '../useTempoProps';
import { BeatRing } from './BeatRing';
import { DialFace } from './DialFace';
import { getDialBpmChange, type Point } from './dialGeometry';
import { fitDial } from './fitDial';
import { TempoDragArea } from './TempoDragArea';

const READOUT_SIZE_RATIO = 0.245;

export function CircleDisplay({ area, pulse }: { area: Size; pulse: BeatPulse }): ReactNode {
  const { tempoUnit, ...tempoProps } = useTempoProps();
  const { diameter, buttonSize, frame } = fitDial(area);

  const getBpmChange = useCallback(
    (from: Point, to: Point) => getDialBpmChange(diameter, from, to),
    [diameter],
  );

  return (
    <View style={frame}>
      <TempoDragArea
        getBpmChange={getBpmChange}
        style={[styles.dial, { width: diameter, height: diameter }]}
      >
        <BeatRing pulse={pulse} />
        <DialFace bpm={tempoProps.bpm} />
        <View style={styles.readout}>
          <TempoReadout
            {...tempoProps}
            tempoUnit={tempoUnit}
            fontSize={diameter * READOUT_SIZE_RATIO}
          />
        </View>
      </TempoDragArea>
      <View style={styles.stepButtons}>
        <TempoStepButton {...tempoProps} direction={-1} size={buttonSize} />
        <TempoStepButton {...tempoProps} direction={1} size={buttonSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // Offsets the empty upper part of the marking's touch target.
  readout: { marginTop: -20 },
  stepButtons: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
