import {useState} from 'react';
import type {Figure} from '@domain/reports/figures';
import {Button, Text} from '@shared/components';
import {useReportsText} from '../locales';
import {BarList} from './BarList';
import {TrendChart} from './TrendChart';

export function FigureParts({figure}: {figure: Figure}) {
  const t = useReportsText();
  const [isListed, setIsListed] = useState(false);
  const withData = {...figure, parts: figure.parts.filter(({value}) => value !== null)};
  if (withData.parts.length === 0) {
    return <Text color="secondary">{t('noDataInPeriod')}</Text>;
  }
  if (figure.groupBy !== 'time') {
    return <BarList figure={figure} />;
  }
  return (
    <>
      {isListed ? <BarList figure={withData} /> : <TrendChart figure={figure} />}
      <Button
        variant="plain"
        label={t(isListed ? 'asChart' : 'asList')}
        onPress={() => setIsListed(!isListed)}
      />
    </>
  );
}
