export interface NotificationsAdapter {}
