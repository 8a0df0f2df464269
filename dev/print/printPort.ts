export const PRINT_PORT = 8082;
