import {joinDetails} from '../../i18n/joinDetails';
import {describeAppendixDay} from '../../report/content/appendix';
import {TextCard} from './TextCard';

export function AppendixDayCard({day, localization}) {
  const {title, rows} = describeAppendixDay(day, localization);
  return <TextCard title={title} paragraphs={rows.map((row) => [joinDetails(row)])} />;
}
