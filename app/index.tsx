import { Redirect } from 'expo-router';

import { HOME_ROUTE } from '@/ui/navigation/routes';

export default function IndexRoute() {
  return <Redirect href={HOME_ROUTE} />;
}
