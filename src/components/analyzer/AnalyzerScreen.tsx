import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnalyzer } from '@/src/hooks/analysis/useAnalyzer';

import { ListeningScreen } from '../microphone/ListeningScreen';
import { PlotCaption } from '../plot/PlotCaption';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { PlotArea } from '../ui/PlotArea';
import { SectionBand } from '../ui/SectionBand';

import { FrequencyDisplay } from './FrequencyDisplay';
import { LoudestPeaks } from './LoudestPeaks';
import { SaveAsToneButton } from './SaveAsToneButton';
import { TracePlot } from './TracePlot';

export function AnalyzerScreen(): ReactElement {
  const { t } = useTranslation();
  const { microphone, readouts, trace, isHeld, toggleHold } = useAnalyzer();
  const isListening = microphone.status === 'listening';
  return (
    <ListeningScreen
      title={t('tools.analyzer')}
      microphone={microphone}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={isHeld ? 'play' : 'pause'}
            label={t(isHeld ? 'common.resume' : 'analyzer.hold')}
            isDisabled={!isListening}
            onPress={toggleHold}
          />
          <SaveAsToneButton readouts={readouts} />
        </ButtonRow>
      }
    >
      <FrequencyDisplay readouts={readouts} isListening={isListening} isHeld={isHeld} />
      <PlotArea label={t('analyzer.trace')} minHeight={120}>
        {(size) => <TracePlot trace={trace} readouts={readouts} {...size} />}
      </PlotArea>
      <SectionBand title={t('analyzer.loudest')} />
      <LoudestPeaks readouts={readouts} />
      <PlotCaption text={t('measure.levelNotice')} />
    </ListeningScreen>
  );
}
