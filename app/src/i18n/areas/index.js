// The areas that load with the signed-in app, one line each.
export * from './account';
export * from './screens';
export * from './privacy';
export * from './experts';
export * from './profile';
export * from './medications';
export * from './reminders';
export * from './visit';
export * from './feed';
export * from './offering';
export * from './requests';
export * from './requestDetail';
export * from './chat';
export * from './checkout';
export * from './visitSteps';
export * from './course';
export * from './reports';
