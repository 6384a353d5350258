import fc from 'fast-check';
import {currentToast, toast} from './toasts';

const STEP = 100;

test('however close together toasts come, each shows in order for long enough to read', () => {
  jest.useFakeTimers();
  const showsEach = gaps => {
    const shownFor = new Map();
    function watchOneStep() {
      jest.advanceTimersByTime(0);
      const {text} = currentToast() ?? {};
      if (text) shownFor.set(text, (shownFor.get(text) ?? 0) + STEP);
      jest.advanceTimersByTime(STEP);
    }

    gaps.forEach((steps, index) => {
      toast('info', `Toast ${index}`);
      while (steps--) watchOneStep();
    });
    while (currentToast()) watchOneStep();
    expect([...shownFor.keys()]).toEqual(gaps.map((_, index) => `Toast ${index}`));
    expect(Math.min(...shownFor.values())).toBeGreaterThanOrEqual(1500);
  };
  fc.assert(fc.property(fc.array(fc.nat(40), {minLength: 2}), showsEach), {seed: 1});
  jest.useRealTimers();
});
