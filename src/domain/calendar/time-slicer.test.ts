import { buildEvent, parseEvents } from '@tests/support/build-calendar';

afterEach(() => {
  jest.restoreAllMocks();
});

test('parsing lets a pending timer run once the time slice has elapsed', async () => {
  jest.spyOn(performance, 'now').mockReturnValueOnce(0).mockReturnValue(50);
  const handleTimeout = jest.fn();
  setTimeout(() => handleTimeout(), 0);

  await parseEvents(buildEvent('DTSTART:20270201T150000Z'));

  expect(handleTimeout).toHaveBeenCalled();
});

test('parsing does not wait for a timer within the time slice', async () => {
  jest.spyOn(performance, 'now').mockReturnValue(0);
  const handleTimeout = jest.fn();
  setTimeout(() => handleTimeout(), 0);

  await parseEvents(buildEvent('DTSTART:20270201T150000Z'));

  expect(handleTimeout).not.toHaveBeenCalled();
});
