import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TempoReadout } from '@/components/music/TempoReadout';
import { TempoStepButton } from '@/components/music/TempoStepButton';
import type { Size } from '@/components/useMeasuredSize';

import { useTempoProps } from '../useTempoProps';
import type { Point } from './dialGeometry';
import { Pendulum } from './Pendulum';
import { TempoDragArea } from './TempoDragArea';

const DRAG_DISTANCE_PER_BPM = 4;
const MAX_PENDULUM_SIZE = 440;
const MIN_STACKED_HEIGHT = 230;
const MIN_LARGE_READOUT_HEIGHT = 320;
/** The height of the marking and the unit around the number. */
const READOUT_EXTRA_HEIGHT = 68;

function getBpmChange(from: Point, to: Point): number {
  return (from.y - to.y) / DRAG_DISTANCE_PER_BPM;
}

export function PendulumDisplay({ area }: { area: Size }): ReactNode {
  const { tempoUnit, ...tempoProps } = useTempoProps();
  const fontSize = area.height < MIN_LARGE_READOUT_HEIGHT ? 52 : 72;
  const isStacked = area.height >= MIN_STACKED_HEIGHT;
  const size = isStacked
    ? Math.min(area.width, area.height - fontSize - READOUT_EXTRA_HEIGHT, MAX_PENDULUM_SIZE)
    : Math.min(area.width / 2, area.height);
  const buttonSize = isStacked ? 56 : 48;

  return (
    <View style={isStacked ? styles.stacked : styles.sideBySide}>
      <TempoDragArea getBpmChange={getBpmChange} style={{ width: size, height: size }}>
        <Pendulum bpm={tempoProps.bpm} />
      </TempoDragArea>
      <View style={isStacked ? styles.tempoBelow : styles.tempoBeside}>
        <TempoReadout {...tempoProps} tempoUnit={tempoUnit} fontSize={fontSize} />
        <View style={isStacked ? styles.buttonsAtSides : styles.buttonsBelow}>
          <TempoStepButton {...tempoProps} direction={-1} size={buttonSize} />
          <TempoStepButton {...tempoProps} direction={1} size={buttonSize} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'center', width: '100%', maxWidth: MAX_PENDULUM_SIZE },
  sideBySide: { flexDirection: 'row', alignItems: 'center', width: '100%' },
  // Both margins offset the empty upper part of the marking's touch target.
  tempoBelow: { alignSelf: 'stretch', marginTop: -8 },
  tempoBeside: { flex: 1, marginTop: -16 },
  buttonsAtSides: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 24,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  buttonsBelow: { flexDirection: 'row', justifyContent: 'space-evenly', marginTop: 6 },
});
