import { useWriteGuard } from '../../hooks/useWriteGuard';
import { Button } from './Button';

/** A Button for an action that writes data: disabled offline, and a guest signs in first. */
export function WriteButton({ onPress, disabled, ...props }) {
  const { guardWrite, isOffline } = useWriteGuard();
  return <Button {...props} disabled={disabled || isOffline} onPress={guardWrite(onPress)} />;
}
