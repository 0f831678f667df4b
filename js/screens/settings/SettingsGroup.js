import {Heading} from '../../components/Heading';
import {ListCard} from '../../components/ListCard';

export function SettingsGroup({title, children}) {
  return (
    <>
      <Heading variant="smallLabel" color="mutedText">
        {title}
      </Heading>
      <ListCard>{children}</ListCard>
    </>
  );
}
