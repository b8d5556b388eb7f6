import { useAccount } from '../../../contexts/AccountContext';
import {
  useRecordEditor,
  type RecordEditor,
} from '../../../contexts/editing/useRecordEditor';
import {
  profileFormSchema,
  userFieldsSchema,
} from '../../../model/account/user';

const EMPTY_PROFILE = userFieldsSchema.parse({});

export function useProfileEditor(): RecordEditor<'user'> {
  const { userId } = useAccount();
  return useRecordEditor({
    type: 'user',
    recordId: userId,
    defaults: EMPTY_PROFILE,
    schema: profileFormSchema,
  });
}
