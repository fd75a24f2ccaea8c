import type { ReactNode } from 'react';
import { SupportLink } from '../../features/support/SupportLink';

export function SignInScreen(): ReactNode {
  return <SupportLink />;
}
