import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWaterfall } from '@/src/hooks/analysis/useWaterfall';

import { ListeningScreen } from '../microphone/ListeningScreen';
import { PlotBadge } from '../plot/PlotBadge';
import { PlotCaption } from '../plot/PlotCaption';
import { SignalBadge } from '../plot/SignalBadge';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { PlotArea } from '../ui/PlotArea';

import { CellReadouts } from './CellReadouts';
import { ColorLegend } from './ColorLegend';
import { WaterfallPlot } from './WaterfallPlot';

export function WaterfallScreen(): ReactElement {
  const { t } = useTranslation();
  const { microphone, image, readouts, cursor, hasCursor, moveCursor, isPaused, togglePause } =
    useWaterfall();
  const isListening = microphone.status === 'listening';
  return (
    <ListeningScreen
      title={t('tools.waterfall')}
      microphone={microphone}
      footer={
        <ButtonRow>
          <Button
            variant={isPaused ? 'primary' : 'secondary'}
            icon={isPaused ? 'play' : 'pause'}
            label={t(isPaused ? 'common.resume' : 'common.pause')}
            isDisabled={!isListening}
            onPress={togglePause}
          />
          {hasCursor && (
            <Button
              variant="secondary"
              label={t('waterfall.clearCursor')}
              onPress={() => moveCursor(null)}
            />
          )}
        </ButtonRow>
      }
    >
      <PlotArea label={t('waterfall.plot')} minHeight={200}>
        {(size) => <WaterfallPlot image={image} cursor={cursor} onTouch={moveCursor} {...size} />}
      </PlotArea>
      {isPaused ? (
        <PlotBadge icon="pause" label={t('waterfall.paused')} />
      ) : (
        <SignalBadge
          isListening={isListening}
          readouts={readouts}
          selectHasSignal={(cell) => cell !== null}
        />
      )}
      <ColorLegend />
      <CellReadouts readouts={readouts} hasCursor={hasCursor} />
      <PlotCaption text={t('waterfall.hint')} />
    </ListeningScreen>
  );
}
