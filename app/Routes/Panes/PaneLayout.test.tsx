import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { createInterval, createTask } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { getPane, renderTabletApp, resizeWindow } from '@test/renderTabletApp';
import { pressControl, typeText } from '@test/userActions';

const records = {
  task: [
    createTask({ title: 'Pay rent', status: 'next', due: '2027-03-10' }),
    createTask({ title: 'Renew pass', status: 'next', due: '2027-03-10' }),
    createTask({ title: 'Book flights', status: 'next', due: '2027-03-18' }),
  ],
};

describe('panes', () => {
  test('a pressed task opens beside the list, where its row is selected', async () => {
    await renderTabletApp({ records });

    await pressControl(/^Pay rent/);

    expect(getPane('detail-pane').getByText('Pay rent')).toBeOnTheScreen();
    expect(getPane('list-pane').getByLabelText(/^Pay rent/)).toBeSelected();
  });

  test('a second task replaces the first, so that closing it empties the pane', async () => {
    await renderTabletApp({ records });
    await pressControl(/^Pay rent/);
    await pressControl(/^Renew pass/);

    await pressControl('Close');

    expect(getPane('detail-pane').getByText('No task selected')).toBeOnTheScreen();
  });

  test('leaving a list also closes its detail', async () => {
    await renderTabletApp({ records });
    await pressControl('Browse');
    await pressControl(/^Upcoming/);
    await pressControl(/^Book flights/);

    await pressControl('Back');

    expect(getPane('list-pane').getByText('Browse')).toBeOnTheScreen();
    expect(getPane('detail-pane').getByText('Nothing open')).toBeOnTheScreen();
  });

  test('the calendar takes the space of both panes', async () => {
    await renderTabletApp();

    await pressControl('Calendar');

    expect(screen.queryByTestId('detail-pane')).toBeNull();
  });

  test('a locked list shows the paywall without a detail pane', async () => {
    await renderTabletApp({ entitlement: 'none' });

    await pressControl('Routines');

    expect(screen.queryByTestId('detail-pane')).toBeNull();
  });

  test('an appointment clarified beside the Inbox becomes a calendar event', async () => {
    const task = createTask({ title: 'Dentist', ...createInterval('14:00', '14:30') });
    const { services } = await renderTabletApp({ records: { task: [task] } });
    await pressControl('Inbox');
    await pressControl('Clarify Inbox');
    await pressControl('Appointment');

    await pressControl('Add to calendar');

    expect(services.deviceCalendar.getCreatedEvents()).toMatchObject([{ title: 'Dentist' }]);
    expect(getPane('list-pane').getByText('Inbox zero')).toBeOnTheScreen();
  });
});

describe('sidebar', () => {
  test('counts follow the records', async () => {
    await renderTabletApp({ records });

    await pressControl('Complete Pay rent');

    expect(getPane('sidebar').getByLabelText('Today')).toHaveTextContent(/Today1$/);
    expect(getPane('sidebar').getByLabelText('Next Actions')).toHaveTextContent(/Actions2$/);
  });

  test('the mini-calendar marks the days that have items', async () => {
    await renderTabletApp({ records });

    const markedDays = getPane('sidebar').getAllByHintText('Has items');

    expect(markedDays.map((day) => day.props.accessibilityLabel)).toEqual([
      'Wednesday 10 March',
      'Thursday 18 March',
    ]);
  });

  test('a day of the mini-calendar opens in the list pane', async () => {
    await renderTabletApp({ records });
    await pressControl('Projects');

    await pressControl('Thursday 18 March');

    expect(getPane('list-pane').getByText('Book flights')).toBeOnTheScreen();
    expect(screen.getByLabelText('Thursday 18 March')).toBeSelected();
  });

  test.each([
    ['Keep editing', 'Projects'],
    ['Discard', 'Inbox'],
  ])('leaving an edited form with "%s" selects %s', async (answer, expectedDestination) => {
    await renderTabletApp();
    await pressControl('Projects');
    await pressControl('New project');
    await typeText('Name', 'Garden');
    await pressControl('Inbox');

    await pressControl(answer);

    expect(getPane('sidebar').getByLabelText(expectedDestination)).toBeSelected();
  });
});

describe('resizing', () => {
  test('keeps the selection', async () => {
    await renderTabletApp({ records });
    await pressControl(/^Pay rent/);

    await resizeWindow('splitView');
    await resizeWindow('tabletPortrait');

    expect(getPane('list-pane').getByLabelText(/^Pay rent/)).toBeSelected();
  });

  test('keeps text in the detail pane', async () => {
    await renderTabletApp();
    await pressControl('Projects');
    await pressControl('New project');
    await typeText('Name', 'Garden');

    await resizeWindow('splitView');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garden');
  });

  test('keeps text in the list pane', async () => {
    await renderTabletApp();
    await pressControl('Search');
    await typeText('Search text', 'rent');

    await resizeWindow('splitView');

    expect(screen.getByLabelText('Search text')).toHaveDisplayValue('rent');
  });

  test('keeps text in a sheet', async () => {
    await renderTabletApp();
    await pressControl('Browse');
    await pressControl(/^Areas/);
    await pressControl('New area');
    await typeText('Name', 'Health');

    await resizeWindow('splitView');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Health');
  });

  test('a task covers the list in split view, and moves beside it in a wider window', async () => {
    await renderTabletApp({ records });
    await resizeWindow('splitView');
    await pressControl(/^Pay rent/);
    expect(screen.queryByTestId('list-pane')).toBeNull();

    await resizeWindow('tabletLandscape');

    expect(getPane('list-pane').getByLabelText(/^Pay rent/)).toBeSelected();
  });

  test('in portrait, the rail opens the mini-calendar', async () => {
    await renderTabletApp({ records });
    await resizeWindow('tabletPortrait');
    await pressControl('Show sidebar');

    await pressControl('Thursday 18 March');

    expect(getPane('list-pane').getByText('Book flights')).toBeOnTheScreen();
  });

  test('a phone in landscape opens a task in the native stack', async () => {
    await renderApp({ records });
    await resizeWindow('phoneLandscape');

    await pressControl(/^Pay rent/);

    expect(screen.UNSAFE_getAllByType(ScreenStackItem)).toHaveLength(2);
    expect(screen.queryByTestId('sidebar')).toBeNull();
  });
});
