import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useFeedbackOutbox } from '@/hooks/useFeedback';
import { usePreferencesStore } from '@/storage/preferences';
import { FakeServer } from '@/testing/fakeServer';
import { renderWithProviders } from '@/testing/render';
import { settleQueries } from '@/testing/settleQueries';

import { FeedbackScreen } from './FeedbackScreen';

let server: FakeServer;

function FeedbackWithOutbox() {
  useFeedbackOutbox();
  return <FeedbackScreen />;
}

async function startApp() {
  renderWithProviders(<FeedbackWithOutbox />);
  await settleQueries();
}

async function sendMessage(message: string) {
  fireEvent.changeText(screen.getByLabelText('Your message'), message);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await settleQueries();
}

const listBodies = () =>
  server.listRequests('/feedback').map(({ body }) => body as { id: string; message: string });

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  usePreferencesStore.setState({ feedbackDraft: '' });
  server = new FakeServer();
  await startApp();
});

it('sends the message with the app version, and shows it as sent', async () => {
  await sendMessage(' Great app \n');
  expect(listBodies()).toEqual([
    {
      id: expect.any(String),
      message: 'Great app',
      appVersion: expect.any(String),
      createdAt: expect.any(String),
    },
  ]);
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('counts an emoji as one character', async () => {
  await sendMessage('🥅'.repeat(2000));
  expect(listBodies()).toHaveLength(1);
});

it('refuses 2,001 characters and keeps them', async () => {
  await sendMessage('a'.repeat(2001));
  expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
  expect(listBodies()).toEqual([]);
});

it('refuses a blank message', async () => {
  await sendMessage(' \n');
  expect(screen.getByText('Write a message first.')).toBeOnTheScreen();
});

it('keeps the draft when the screen closes', async () => {
  fireEvent.changeText(screen.getByLabelText('Your message'), 'Half a thought');
  screen.unmount();
  await startApp();
  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

it('sends messages typed offline once each, in order, when the connection returns', async () => {
  act(() => onlineManager.setOnline(false));
  await sendMessage('First');
  await sendMessage('Second');
  expect(screen.getAllByText('Waiting for a connection')).toHaveLength(2);
  act(() => onlineManager.setOnline(true));
  await settleQueries();
  await settleQueries(600_000);
  expect(listBodies().map(({ message }) => message)).toEqual(['First', 'Second']);
});

it.each([{ status: 429 }, { status: 503 }, { status: 200, body: '<html>Log in to this Wi-Fi</html>' }])(
  'sends the same id again after an answer of %j',
  async (fault) => {
    server.fault = fault;
    await sendMessage('Hello');
    server.fault = undefined;
    await settleQueries(5_000);
    const [firstBody, ...laterBodies] = listBodies();
    expect(laterBodies).toEqual([firstBody]);
  },
);

it('marks a rejected message as not sent, until the user tries again', async () => {
  server.fault = { status: 422 };
  await sendMessage('Hello');
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  server.fault = undefined;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await settleQueries();
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});
