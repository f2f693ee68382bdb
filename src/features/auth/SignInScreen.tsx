import { useState } from 'react';

import type { StackScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';

import { CodeStep } from './CodeStep';
import { MethodsStep } from './MethodsStep';
import { SignInFrame } from './SignInFrame';
import { useSignInStore } from './signInStore';

export function SignInScreen({ route }: StackScreenProps<'SignIn'>) {
  const { clock } = useServices();
  const [openedAt] = useState(() => clock.now().getTime());
  const request = useSignInStore((state) => state.request);

  return (
    <SignInFrame>
      {request && request.expiresAt > openedAt ? (
        <CodeStep email={request.email} />
      ) : (
        <MethodsStep isForAlert={route.params?.reason === 'alert'} />
      )}
    </SignInFrame>
  );
}
