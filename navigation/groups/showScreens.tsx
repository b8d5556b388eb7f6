import type { ShowFields } from '../../model/shows/show';
import type { ShowPlan } from '../../model/shows/showPlan';
import { ShowDetailScreen } from '../../screens/shows/detail/ShowDetailScreen';
import { ShowEditScreen } from '../../screens/shows/edit/ShowEditScreen';
import { ShowsScreen } from '../../screens/shows/ShowsScreen';
import { SmartAddScreen } from '../../screens/smartAdd/SmartAddScreen';
import { Stack } from '../Stack';

export type ShowRoutes = {
  Shows: undefined;
  ShowDetail: { showId: string };
  ShowEdit: {
    showId?: string;
    initialFields?: Partial<ShowFields>;
    plan?: ShowPlan;
  };
  SmartAdd: { text: string };
};

export const SHOW_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Shows" component={ShowsScreen} />
    <Stack.Screen name="ShowDetail" component={ShowDetailScreen} />
    <Stack.Screen name="ShowEdit" component={ShowEditScreen} />
    <Stack.Screen name="SmartAdd" component={SmartAddScreen} />
  </Stack.Group>
);
