import { useRef } from 'react';
import { useForm } from 'react-final-form';

import { spacing } from '../theme';

/**
 * Reveals an error that the keyboard or large text hides: the first invalid
 * field of the enclosing Form, or else the top of `bodyRef`.
 */
export const useScrollToError = () => {
  const form = useForm();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const bodyRef = useRef(null);
  const fieldViewsRef = useRef({});

  const createFieldRef = name => view => {
    fieldViewsRef.current[name] = view;
  };

  const scrollToError = () => {
    const invalidName = form
      .getRegisteredFields()
      .find(name => form.getFieldState(name).invalid);
    // Null once a successful submit has unmounted the form's views.
    const view = fieldViewsRef.current[invalidName] ?? bodyRef.current;
    view?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: y - spacing.sm, animated: false }),
    );
  };

  return { scrollRef, contentRef, bodyRef, createFieldRef, scrollToError };
};
