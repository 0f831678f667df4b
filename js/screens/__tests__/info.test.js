import {screen} from '@testing-library/react-native';
import {getControl, pressControls, queryControls, typeText} from '../../../test/app/interactions';
import {launchApp} from '../../../test/app/launchApp';

describe('Info', () => {
  beforeEach(async () => {
    await launchApp({diary: {}});
    await pressControls('Info');
  });

  it('should list "When to get help now" first', () => {
    const [, firstRow] = screen.getAllByRole('button');

    expect(firstRow).toHaveAccessibleName(/^When to get help now/);
  });

  it('should group the answers under three headings', () => {
    expect(screen.getAllByRole('heading', {name: /^(Menstruation|Your period|Heavy bleeding)$/})).toHaveLength(3);
  });

  it('should list only the answers that match a search', async () => {
    await typeText('Search', 'CLOTS');

    expect(getControl('Do clots matter?')).toBeOnTheScreen();
    expect(queryControls('What is PMS?')).toHaveLength(0);
  });

  it('should say when a search has no match', async () => {
    await typeText('Search', 'xylophone (');

    expect(screen.getByText('No answer found')).toBeOnTheScreen();
  });

  it('should show the sources of an answer', async () => {
    await pressControls('Do clots matter?');

    expect(screen.getByRole('heading', {name: /^Sources?$/})).toBeOnTheScreen();
  });
});
