export const AccountButton = () => null;
