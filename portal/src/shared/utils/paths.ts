export const getRollerPath = (rollerId: string) => `/register/rollers/${rollerId}`;
