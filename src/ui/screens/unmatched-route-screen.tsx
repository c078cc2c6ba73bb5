import { useRouter } from 'expo-router';

import { EmptyState } from '../feedback/states';
import { HOME_ROUTE } from '../navigation/routes';
import { Screen } from './screen';

export function UnmatchedRouteScreen() {
  const router = useRouter();
  return (
    <Screen title="">
      <EmptyState
        icon="link"
        title="This link leads nowhere"
        message="It may be incomplete, or meant for a newer version of Stacktally."
        action={{ label: 'Go to Projects', onPress: () => router.dismissTo(HOME_ROUTE) }}
      />
    </Screen>
  );
}
