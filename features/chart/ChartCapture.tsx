import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { FixedAppearance } from '../../context/appearance';
import type { Picture } from '../../services/report';
import { ChartPanel } from './ChartPanel';
import type { ChartProps } from './props';

/** A drawing measures its room and is then drawn again, and nothing tells when that is over. */
const SETTLING_MS = 300;

interface Props extends Pick<ChartProps, 'dataClass' | 'view' | 'result'> {
  /** Without a picture for a view whose properties make no chart. */
  onCapture(picture?: Picture): void;
  onFailure(): void;
}

const doNothing = (): void => undefined;

async function capture(drawing: View | null): Promise<Picture | undefined> {
  if (!drawing) return undefined;
  // iOS leaves blank what is off the screen, unless it is rendered layer by layer.
  const uri = await captureRef(drawing, { format: 'png', result: 'data-uri', useRenderInContext: true });
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ uri, width, height }), reject),
  );
}

/** Draws a view's chart off the screen, in light colours and as wide as a page, and hands over a picture of it. */
export function ChartCapture({ onCapture, onFailure, ...chart }: Props): ReactNode {
  const drawing = useRef<View>(null);
  const [isLaidOut, setLaidOut] = useState(false);
  const succeed = useEffectEvent(onCapture);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    if (!isLaidOut) return undefined;
    let isWanted = true;
    const timer = setTimeout(() => {
      capture(drawing.current).then(
        (picture) => isWanted && succeed(picture),
        () => isWanted && fail(),
      );
    }, SETTLING_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [isLaidOut, chart.result]);

  return (
    <View aria-hidden onLayout={() => setLaidOut(true)} style={styles.offScreen}>
      <FixedAppearance scheme="light">
        <ChartPanel {...chart} pictureRef={drawing} onOpenObject={doNothing} onOpenSettings={doNothing} />
      </FixedAppearance>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', bottom: 0, left: -10_000, width: 800, height: 600 },
});
