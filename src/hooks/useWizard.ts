import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useReducer } from 'react';
import { advance, START } from '../services/wizard/progress';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** Every kind of Back goes one step back, and leaves only from the first. */
export function useWizard() {
  const navigation = useNavigation();
  const [progress, dispatch] = useReducer(advance, START);
  usePreventRemove(progress.step !== START.step, ({ data: { action } }) =>
    BACK_ACTIONS.includes(action.type)
      ? dispatch({ type: 'back' })
      : navigation.dispatch(action),
  );
  return [progress, dispatch] as const;
}
