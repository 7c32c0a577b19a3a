import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { noticePath, NOTICES } from '#rules/notices.js';
import { SAMPLE_CLIENT } from '../testing/render';
import { scriptServer } from '../testing/scriptedServer';
import { App } from './App';
import { navigationRef, routeOfPath } from './navigation/routes';

const PATIENT = { timeout: 40_000 };

test('a deep link is kept through sign-in, and the socket opens with the bearer header', async () => {
  jest.useFakeTimers();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('yanimda://notifications');
  globalThis.WebSocket = jest.fn(() => ({ close() {}, send() {} }));
  const notice = { id: 'n1', kind: 'offer_received', refs: { requestId: 'r1' }, createdAt: new Date().toISOString() };
  const calls = scriptServer({
    'POST /auth/otp/request': () => [200, {}],
    'POST /auth/otp/verify': () => [200, { sessionToken: 's', refreshToken: 'r', user: SAMPLE_CLIENT }],
    'GET /notifications': () => [200, { items: [notice], nextCursor: null, unreadCount: 1 }],
  });
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('E-posta adresi', {}, PATIENT), ' ALİ@Example.com ');
  fireEvent.press(screen.getByText('Kod gönder'));
  fireEvent.changeText(await screen.findByLabelText('Giriş kodu', {}, PATIENT), '123 456');
  fireEvent.press(screen.getByText('Giriş yap'));

  fireEvent.press(await screen.findByText('Yeni bir teklif aldınız', {}, PATIENT));
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'RequestDetail', params: { requestId: 'r1' } }),
  );
  act(() => navigationRef.goBack());
  expect(navigationRef.getCurrentRoute().name).toBe('Notifications');
  expect(calls.find((call) => call.route === 'POST /auth/otp/verify').body).toEqual({
    email: 'ali@example.com',
    code: '123456',
  });
  expect(WebSocket).toHaveBeenCalledWith('ws://127.0.0.1:3000/api/v1/socket', ['yanimda'], {
    headers: { Authorization: 'Bearer s' },
  });
});

test('every kind of notification opens a screen', () => {
  const refs = { requestId: 'r', offerId: 'o', appointmentId: 'a', expertId: 'e' };
  const opens = (kind) =>
    ['client', 'expert'].some((role) => routeOfPath(noticePath(kind, refs), role).name !== 'NotFound');
  expect(Object.keys(NOTICES).filter((kind) => !opens(kind))).toEqual([]);
});
