import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSettings } from '../../state/selectors/learner';
import { settingsChanged } from '../../state/slices/settings';

const PERMISSION_QUERY_KEY = ['cameraPermission'];

/** The mirror is on while the setting is on and the camera is permitted. Only `setEnabled(true)` ever prompts. */
export function useMirror() {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const isEnabled = useAppSelector((state) => selectSettings(state).showMirror);
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => Camera.getCameraPermissionsAsync(),
    enabled: isEnabled,
    networkMode: 'always',
    // The learner may have changed it in the system settings.
    refetchOnWindowFocus: 'always',
  });
  const request = useMutation({
    mutationFn: () => Camera.requestCameraPermissionsAsync(),
    networkMode: 'always',
    onSuccess(response) {
      queryClient.setQueryData(PERMISSION_QUERY_KEY, response);
      // Also after a refusal, so that the mirror appears once the camera is permitted in the system settings.
      dispatch(settingsChanged({ showMirror: true }));
    },
  });

  function setEnabled(shouldEnable: boolean) {
    if (shouldEnable) request.mutate();
    else dispatch(settingsChanged({ showMirror: false }));
  }

  const isOn = isEnabled && permission?.granted === true;
  return { isOn, wasDenied: isEnabled && request.isSuccess && !isOn, setEnabled };
}
