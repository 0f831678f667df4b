import {Card} from '../../components/Card';
import {Text} from '../../components/Text';

function renderSpan(span, index) {
  return span.strongText === undefined ? (
    span
  ) : (
    <Text key={index} variant="smallLabel">
      {span.strongText}
    </Text>
  );
}

export function TextCard({title, paragraphs}) {
  return (
    <Card title={title}>
      {paragraphs.map((spans, index) => (
        <Text key={index} variant="smallBody">
          {spans.map(renderSpan)}
        </Text>
      ))}
    </Card>
  );
}
