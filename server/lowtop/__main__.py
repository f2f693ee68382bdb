from lowtop.cli import main

main()
