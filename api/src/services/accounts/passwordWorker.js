import bcrypt from "bcryptjs";

export const hash = ({ password, cost }) => bcrypt.hashSync(password, cost);
export const compare = ({ password, passwordHash }) => bcrypt.compareSync(password, passwordHash);
