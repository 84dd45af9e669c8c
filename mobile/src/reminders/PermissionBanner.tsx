import type { ReactNode } from 'react';
import Button from '../components/Button';
import Notice from '../components/Notice';
import { notifications } from '../device/notifications';
import { askPermission, usePermission } from './permission';

/** Says why reminders that are switched on will not show here. */
export default function PermissionBanner(): ReactNode {
  const { permission } = usePermission();
  const { openSettings } = notifications;
  if (permission === 'unasked') {
    return (
      <Notice icon="bell-outline" message="Reminders need your permission to show on this device.">
        <Button kind="outline" small label="Allow notifications" onPress={askPermission} />
      </Notice>
    );
  }
  if (permission !== 'denied') {
    return null;
  }
  const where = openSettings ? 'Settings' : "your browser's settings for this site";
  return (
    <Notice
      tone="warning"
      message={`Notifications are turned off. Allow them in ${where} to get these reminders.`}>
      {openSettings && <Button kind="outline" small label="Open settings" onPress={openSettings} />}
    </Notice>
  );
}
