generator client {
  provider = "prisma-client-js"
  output   = env("PRISMA_CLIENT_FOLDER")
}

datasource db {
  provider = "postgresql"
}

/// One row, which says whether this database belongs to a demo or to a real server.
model Installation {
  id   Int     @id
  demo Boolean
}
