import { useState } from 'react';
import { deleteAccount, type DeletionState } from './deletion';
import { ConfirmStep, DeletedStep, SignInStep } from './steps';
import { usePageLanguage } from './usePageLanguage';

interface DeletionFlowProps {
  apiUrl: string;
  initialState: DeletionState;
  onSignIn: () => void;
}

export function DeletionFlow({ apiUrl, initialState, onSignIn }: DeletionFlowProps) {
  const language = usePageLanguage();
  const [state, setState] = useState(initialState);
  switch (state.step) {
    case 'signIn':
      return <SignInStep {...state} onSignIn={onSignIn} />;
    case 'confirm':
      return (
        <ConfirmStep
          {...state}
          onDelete={() => deleteAccount(apiUrl, state.user, language).then(setState)}
          onCancel={() => setState({ step: 'signIn' })}
        />
      );
    case 'deleted':
      return <DeletedStep />;
  }
}
