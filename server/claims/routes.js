export default async function claimsRoutes() {}
