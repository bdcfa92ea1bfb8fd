import { useEffect, useState } from 'react';
import { useAppStateStatus } from '../../components/ui/useAppStateStatus';
import { useApp } from '../../store/hooks';

/** Asks once. After a refusal it reads the permission again on each return from Settings. */
export function useCameraPermission(): boolean | null {
  const { camera } = useApp().services;
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const isActive = useAppStateStatus() === 'active';
  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [camera]);
  useEffect(() => {
    if (isGranted === false && isActive) void camera.hasPermission().then(setIsGranted);
  }, [camera, isActive, isGranted]);
  return isGranted;
}
