export function openNotificationSettings(): Promise<void> {
  return Promise.reject(new Error('A web page cannot open the browser settings'));
}
