import { CredentialsScreen } from '@/features/credentials/credentials-screen';

export default function CredentialsRoute() {
  return <CredentialsScreen tab="credentials" />;
}
