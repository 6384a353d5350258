// Brings a refused form's first error into view. Each field with an error tells the scrolling view
// around it, so neither the form nor its screen needs to know where anything is.
import {SECOND} from '@local-plans/core/time';
import {createContext, useEffect, useState} from 'react';
import {space} from '../theme';

// Errors are drawn a moment after the refusal, and the keyboard then takes a moment to open.
const FOLLOW_FOR = SECOND;

export const ProblemContext = createContext(null);

const scrollers = new Set();
let revealUntil = 0;

export function revealFirstProblem() {
  revealUntil = Date.now() + FOLLOW_FOR;
  scrollers.forEach(reveal => reveal());
}

const measure = (view, within) =>
  new Promise(resolve =>
    view.measureLayout(within, (x, top, width, height) => resolve({top, height})),
  );

/** For a scrolling view: `addProblem(view)` for its `ProblemContext`, and its `onLayout`. */
export function useProblemScroll(scroller) {
  const [handlers] = useState(() => {
    const problems = new Set();
    let visibleHeight = 0;

    async function reveal() {
      if (!problems.size || Date.now() > revealUntil) return;
      const content = scroller.current.getInnerViewRef();
      const boxes = await Promise.all([...problems].map(view => measure(view, content)));
      const [{top, height}] = boxes.sort((a, b) => a.top - b.top);
      // The error is at the bottom of its field, so that end wins where the field is too tall.
      const y = Math.max(0, top - space.md, top + height + space.md - visibleHeight);
      scroller.current?.scrollTo({y, animated: false});
    }

    return {
      reveal,
      addProblem(view) {
        problems.add(view);
        reveal();
        return () => problems.delete(view);
      },
      onLayout({nativeEvent}) {
        visibleHeight = nativeEvent.layout.height;
        reveal();
      },
    };
  });

  useEffect(() => {
    scrollers.add(handlers.reveal);
    return () => scrollers.delete(handlers.reveal);
  }, [handlers]);

  return handlers;
}
